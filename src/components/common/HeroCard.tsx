import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII } from '../../constants/metrics';
import { formatAmount } from '../../domain/money';
import { useDisplay } from '../../hooks/useDisplay';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Cents } from '../../types/records';
import { Logo } from '../icons/Logo';
import { AppText } from './AppText';
import { AmountText, NumberText } from './NumberText';

const PADDING = 20;

interface Props {
  label: string;
  amount: Cents;
  details: readonly { label: string; value: string }[];
}

export function HeroCard({ label, amount, details }: Props): ReactNode {
  const styles = useStyles();
  const innerWidth = useDisplay().contentWidth - 2 * PADDING;
  return (
    <View style={styles.card}>
      <View style={styles.watermark}>
        <Logo size={96} isWatermark />
      </View>
      <View accessible aria-label={`${label}, ${formatAmount(amount)}`}>
        <AppText variant="secondary" color="onHeroVariant">
          {label}
        </AppText>
        <AmountText cents={amount} variant="hero" color="onHero" maxWidth={innerWidth} />
      </View>
      <View style={styles.details}>
        {details.map(detail => (
          <View key={detail.label} accessible aria-label={`${detail.label}, ${detail.value}`}>
            <AppText variant="secondary" color="onHeroVariant">
              {detail.label}
            </AppText>
            <NumberText text={detail.value} color="onHero" maxWidth={innerWidth} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    gap: 13,
    padding: PADDING,
    borderRadius: CORNER_RADII.hero,
    backgroundColor: palette.hero,
  },
  watermark: { position: 'absolute', top: 32, right: PADDING },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: 8 },
}));
