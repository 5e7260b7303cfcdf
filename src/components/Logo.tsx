import Svg, { Path } from 'react-native-svg';
import { APP_NAME } from '../constants/brand';
import { useColors } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

export function Logo() {
  const { brand } = useColors();
  return (
    <Row gap="xs">
      <Svg width={32} height={32} viewBox="0 0 24 24" aria-hidden>
        <Path
          fill={brand}
          d="M6 2h7v5.5A1.5 1.5 0 0 0 14.5 9H20v2.9a6.6 6.6 0 0 0-7.3 10.1H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2zM14.5 2.3 19.7 7.5h-5.2z"
        />
        <Path
          d="m15 18.3 2.2 2.2 4.2-4.6"
          fill="none"
          stroke={brand}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text role="heading" variant="headline">
        {APP_NAME}
      </Text>
    </Row>
  );
}
