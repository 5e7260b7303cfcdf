import { put } from '@alcorte/domain/changes';
import { categoryRule } from '@alcorte/domain/entities/category';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';
import { anAccount, aTransaction } from '../../../dev/samples/records';
import { renderInApp } from '../../../test/components/renderInApp';
import { useAllRows } from '../../hooks/useLedger';
import { ReviewStep } from './ReviewStep';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const Stack = createStackNavigator();
const RECEIPT = {
  merchant: 'Oxxo',
  date: '2024-12-03',
  total: '85.50',
  suggestedCategoryId: 'groceries',
};
const PHOTO_PATH = 'media/receipt/1.jpg';
const WAIT_OPTIONS = { timeout: 15_000 };

const createMedia = () => ({ put: jest.fn(async () => PHOTO_PATH), remove: jest.fn() });
const waitForText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);
const pressText = async (text) => fireEvent.press(await waitForText(text));

async function renderReview({ receipt = RECEIPT, media = createMedia(), changes = [] } = {}) {
  let rows = [];
  function HomeScreen({ navigation }) {
    rows = useAllRows();
    return <Button title="Open" onPress={() => navigation.navigate('Receipt')} />;
  }
  const { database } = await renderInApp(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Receipt">
        {() => <ReviewStep photo="AQID" receipt={receipt} />}
      </Stack.Screen>
    </Stack.Navigator>,
    { changes: [put('accounts', anAccount()), ...changes], services: { media } },
  );
  await pressText('Open');
  return { database, media, getRows: () => rows };
}

test('saves a negative amount with the photo path', async () => {
  const { getRows } = await renderReview();
  await pressText('Confirmar');
  await waitForText('Ticket guardado');
  expect(getRows()).toMatchObject([
    {
      amount: '-85.50',
      date: '2024-12-03',
      categoryId: 'groceries',
      source: 'receipt',
      receiptPath: PHOTO_PATH,
    },
  ]);
});

test('saves nothing when the MediaStore write fails', async () => {
  const { getRows, media } = await renderReview();
  media.put.mockRejectedValue(new Error('ENOSPC'));
  await pressText('Confirmar');
  await waitForText(/no se guardó nada/);
  expect(getRows()).toEqual([]);
});

test('removes the photo when the transaction write fails', async () => {
  const { database, media } = await renderReview();
  await database.transaction((sql) =>
    sql.query(
      "CREATE TRIGGER fail BEFORE INSERT ON records BEGIN SELECT RAISE(ABORT, 'full'); END",
    ),
  );
  await pressText('Confirmar');
  await waitFor(() => expect(media.remove).toHaveBeenCalledWith(PHOTO_PATH), WAIT_OPTIONS);
});

test('saves the expense alone, and says so, in a build without a MediaStore', async () => {
  const { getRows } = await renderReview({ media: null });
  await pressText('Confirmar');
  await waitForText('Gasto guardado, sin la foto');
  expect(getRows()).toMatchObject([{ amount: '-85.50', receiptPath: null }]);
});

test('requires a date that could not be read', async () => {
  const { getRows } = await renderReview({ receipt: { ...RECEIPT, date: null } });
  await pressText('Confirmar');
  await waitForText('Elige una opción.');
  expect(getRows()).toEqual([]);
});

test('prefers the user’s category rule to the suggestion', async () => {
  const rule = categoryRule({ merchantKey: 'oxxo', merchant: 'Oxxo', categoryId: 'food' });
  const { getRows } = await renderReview({ changes: [put('categoryRules', rule)] });
  await pressText('Confirmar');
  await waitForText('Ticket guardado');
  expect(getRows()).toMatchObject([{ categoryId: 'food' }]);
});

test('attaches the photo to a charge that is already saved', async () => {
  const charge = aTransaction({ date: '2024-12-05', amount: '-85.50', source: 'statement' });
  const { getRows } = await renderReview({ changes: [put('transactions', charge)] });
  await pressText('Agregar la foto a ese gasto');
  await waitForText('Ticket guardado');
  expect(getRows()).toEqual([{ ...charge, receiptPath: PHOTO_PATH }]);
});

test('asks for confirmation before leaving unsaved', async () => {
  await renderReview();
  fireEvent.press(await screen.findByLabelText('Regresar', {}, WAIT_OPTIONS));
  expect(await waitForText('¿Descartar los cambios?')).toBeTruthy();
});
