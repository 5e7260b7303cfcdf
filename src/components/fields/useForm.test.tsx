import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { renderInApp } from '../../../test/components/renderInApp';
import { FormSheet } from '../overlays/FormSheet';
import { typed } from './typed';
import { useForm } from './useForm';

const schema = z.object({
  amount: typed.positiveMoney,
  date: typed.chosen,
  categoryId: typed.chosen,
});

function ExpenseSheet({ onSubmit = jest.fn(), onClose = jest.fn() }) {
  const form = useForm(schema, { amount: '', date: '2026-03-10', categoryId: null }, onSubmit);
  return (
    <FormSheet title="Gasto" form={form} onClose={onClose}>
      <form.AppField name="amount">{(field) => <field.Money label="Monto" />}</form.AppField>
      <form.AppField name="date">{(field) => <field.Date label="Fecha" />}</form.AppField>
      <form.AppField name="categoryId">
        {(field) => <field.Category label="Categoría" />}
      </form.AppField>
    </FormSheet>
  );
}

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

test('a form turns what was typed and picked into values to save', async () => {
  const onSubmit = jest.fn();
  await renderInApp(<ExpenseSheet onSubmit={onSubmit} />);
  await userEvent.type(await screen.findByLabelText('Monto'), '12,50');
  await press('Fecha: 10 mar 2026');
  await press('31 de marzo de 2026');
  await press('Categoría: Elegir');
  await press('Comida', 'radio');
  await press('Guardar');
  expect(onSubmit).toHaveBeenCalledWith({
    amount: '12.50',
    date: '2026-03-31',
    categoryId: 'food',
  });
});

test('each problem is named beside its field, and nothing is saved', async () => {
  const onSubmit = jest.fn();
  await renderInApp(<ExpenseSheet onSubmit={onSubmit} />);
  await userEvent.type(await screen.findByLabelText('Monto'), '1.234');
  await press('Guardar');
  expect(await screen.findByText(/separa miles o centavos/)).toBeOnTheScreen();
  expect(screen.getByText('Elige una opción.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('closing asks before typed text is lost', async () => {
  const onClose = jest.fn();
  await renderInApp(<ExpenseSheet onClose={onClose} />);
  await userEvent.type(await screen.findByLabelText('Monto'), '80');
  await press('Cerrar');
  await press('Seguir editando');
  expect(onClose).not.toHaveBeenCalled();
  await press('Cerrar');
  await press('Descartar cambios');
  expect(onClose).toHaveBeenCalled();
});
