import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {TotalCheck} from '../../../domain';
import type {DraftProblem} from '../../../features/invoiceDrafts/draftErrors';
import type {InvoiceDraft} from '../../../features/invoiceDrafts/invoiceDraft';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ColorName} from '../../../theme/themes';
import {MAX_COMPACT_FONT_SCALE} from '../../../theme/typography';
import type {Formatters} from '../../../utils/formatters';

interface TotalsFooterProps {
  draft: InvoiceDraft;
  totalCheck: TotalCheck;
  /** What blocked the last press of the button, while it remains. */
  problem: DraftProblem | undefined;
  action: ButtonProps;
}

interface TotalStatus {
  message: string;
  tone: ColorName;
  icon: IconName;
}

function describeProblem(problem: DraftProblem): string {
  if (problem.area === 'header') return `Check the ${problem.field}`;
  return problem.area === 'noLines' ? 'Add at least one line' : `Correct line ${problem.index + 1}`;
}

function describeTotal(
  {draft, totalCheck, problem}: Omit<TotalsFooterProps, 'action'>,
  {formatMoney}: Formatters,
): TotalStatus {
  const {difference, isWarning} = totalCheck;
  if (problem) return {message: describeProblem(problem), tone: 'danger', icon: 'alert-circle'};
  if (draft.lines.length === 0) return {message: 'No lines yet', tone: 'muted', icon: 'list-outline'};
  if (draft.header.total === '')
    return {message: 'Added up from the lines', tone: 'muted', icon: 'calculator-outline'};
  if (difference.isZero())
    return {message: 'Lines match the total', tone: 'success', icon: 'checkmark-circle'};
  const message = `Lines are ${formatMoney(difference.abs())} ${difference.isPositive() ? 'under' : 'over'}`;
  return isWarning
    ? {message, tone: 'warning', icon: 'warning'}
    : {message, tone: 'muted', icon: 'information-circle'};
}

export function TotalsFooter({action, ...props}: TotalsFooterProps): ReactElement {
  const formatters = useFormatters();
  const {expectedTotal, difference} = props.totalCheck;
  const {message, tone, icon} = describeTotal(props, formatters);
  useAnnouncement(props.problem && message);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text
          variant="figureSmall"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {formatters.formatMoney(expectedTotal.plus(difference))}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name={icon} size={14} tone={tone} />
          <Text
            role={props.problem ? 'alert' : undefined}
            variant="caption"
            weight="700"
            tone={tone}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="shrink">
            {message}
          </Text>
        </View>
      </View>
      <View className="min-w-[42%]">
        <Button {...action} />
      </View>
    </View>
  );
}
