import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, CORNER_RADII } from '../../constants/metrics';
import { createThemedStyles } from '../../hooks/useTheme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props): ReactNode {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children, style }: Props): ReactNode {
  return (
    <Card style={[useStyles().listCard, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    padding: CARD_PADDING,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: CORNER_RADII.card,
    backgroundColor: palette.surface,
  },
  listCard: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: palette.outlineVariant },
}));
