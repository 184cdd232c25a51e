import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  DetailLines,
  Icon,
  Row,
  Touchable,
  Typography,
} from '@/components/design-system';
import { BalanceSummary } from '@/components/ledger/balance-views';
import { LONG_TITLE_LENGTH, SPACING } from '@/constants/design-tokens';
import { useTheme } from '@/contexts/theme-context';
import { useAppNavigation, useLinks } from '@/hooks/use-app-navigation';
import { useRecordLinks } from '@/hooks/use-record-links';
import { joinDetails } from '@/lib/formatter';
import { EMPTY_FILTER } from '@/services/reports/report-scope';
import type { ReportColumn, ReportContext, ReportRow } from '@/services/reports/report-types';
import { formatScreenValue } from '@/services/reports/report-values';

const CHEVRON_SIZE = 16;

interface ReportRowCardProps {
  row: ReportRow;
  columns: ReportColumn[];
  isTotal: boolean;
  context: ReportContext;
}

function useRowLink({ link }: ReportRow): (() => void) | undefined {
  const navigation = useAppNavigation();
  const getLink = useLinks();
  const getRecordLink = useRecordLinks();
  if (!link) return undefined;
  if ('recordType' in link) return getRecordLink(link);
  const { breakdown, seasonId } = link;
  if (breakdown === 'expenses') return getLink('Expenses', { seasonId: seasonId ?? undefined });
  // Navigating to the current route would replace its params instead of opening a screen.
  return () =>
    navigation.push('Report', { name: breakdown, filter: { ...EMPTY_FILTER, seasonId } });
}

export function ReportRowCard({
  row,
  columns,
  isTotal,
  context,
}: ReportRowCardProps): ReactElement {
  const { colors } = useTheme();
  const onPress = useRowLink(row);
  const cells = columns
    .map((column) => ({ ...column, text: formatScreenValue(column, row, context) }))
    .filter(({ text }) => text);
  const getSlotText = (slot: ReportColumn['slot']): string =>
    joinDetails(...cells.filter((cell) => cell.slot === slot).map(({ text }) => text));
  const labelledHeadline = cells
    .filter(({ slot }) => slot === 'labelledHeadline')
    .map(({ title, text }) => `${title} ${text}`)
    .join('\n');
  const balance = columns
    .find(({ slot, type }) => slot === 'headline' && type === 'balance')
    ?.getValue(row);
  const labelledCells = cells.filter(({ slot }) => !slot);

  const title = <Typography variant="bodyStrong">{getSlotText('title')}</Typography>;
  const subtitle = <DetailLines details={[getSlotText('subtitle')]} />;
  const headline = (
    <Typography
      variant="bodyStrong"
      tone={row.isWarning ? 'warning' : undefined}
      style={styles.headline}
    >
      {getSlotText('headline') || labelledHeadline}
    </Typography>
  );
  const card = (
    <Card tone={isTotal ? 'brand' : undefined}>
      <Column gap="xs">
        <Row>
          <Row isFlexible isSpread isWrapping gap="xs">
            {balance ? (
              <>
                <Column
                  style={[
                    styles.party,
                    getSlotText('title').length > LONG_TITLE_LENGTH && styles.longParty,
                  ]}
                >
                  {title}
                  {subtitle}
                </Column>
                <Column style={styles.balance}>
                  <BalanceSummary balance={balance} />
                </Column>
              </>
            ) : (
              <>
                {title}
                {headline}
              </>
            )}
          </Row>
          <Column style={styles.chevron}>
            {onPress && (
              <Icon name="chevron-forward" size={CHEVRON_SIZE} color={colors.faintIcon} />
            )}
          </Column>
        </Row>
        {!balance && subtitle}
        {labelledCells.length > 0 && (
          <Row isWrapping>
            {labelledCells.map((cell) => (
              <Column key={cell.title} style={styles.cell}>
                <Typography variant="caption" tone="muted">
                  {cell.title}
                </Typography>
                <Typography variant="smallStrong">{cell.text}</Typography>
              </Column>
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
  return onPress ? (
    <Touchable onPress={onPress}>{card}</Touchable>
  ) : (
    <Column accessible>{card}</Column>
  );
}

const styles = StyleSheet.create({
  headline: { marginLeft: 'auto', paddingLeft: SPACING.sm, textAlign: 'right' },
  // A row without a link keeps the space, so that amounts align.
  chevron: { width: CHEVRON_SIZE },
  party: { flexGrow: 1, flexBasis: '50%' },
  longParty: { flexBasis: '100%' },
  balance: { marginLeft: 'auto', alignItems: 'flex-end' },
  cell: { minWidth: '30%', paddingRight: SPACING.sm },
});
