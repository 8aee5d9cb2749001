import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {FieldMessage} from '../../../components/form/FieldFrame';
import {PriceChangeBadge} from '../../../components/PriceChangeBadge';
import {Text} from '../../../components/Text';
import {normalizeText} from '../../../domain';
import {toPricedLine} from '../../../features/invoiceDrafts/draftAmounts';
import {getDraftLineWarnings} from '../../../features/invoiceDrafts/draftChecks';
import type {LineEdit} from '../../../features/invoiceDrafts/draftEdits';
import {getDraftLineErrors} from '../../../features/invoiceDrafts/draftErrors';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {isLineBlank} from '../../../features/invoiceDrafts/lineEdits';
import {
  formatLineDiscount,
  formatLineQuantity,
  getLineName,
  LINE_KIND_LABELS,
} from '../../../features/invoiceDrafts/lineText';
import {useFormatters} from '../../../hooks/useFormatters';
import {describeLineWarning} from '../reviewMessages';
import {AcceptPackButton} from './AcceptPackButton';

interface LineCardProps {
  line: DraftLine;
  priceIncreasePct: string | null;
  onOpen(lineId: string): void;
  onEdit(lineId: string, edit: LineEdit): void;
}

function LineTypeBadge({line}: {line: DraftLine}): ReactElement | null {
  if (line.kind !== 'product') return <Badge label={LINE_KIND_LABELS[line.kind]} />;
  if (line.newProduct) return <Badge tone="primary" label="New" />;
  return line.product || isLineBlank(line) ? null : <Badge label="Not tracked" />;
}

function MarkedValue({isMarked, children}: {isMarked: boolean; children: string}): ReactElement {
  return isMarked ? (
    <Text tone="warning" weight="800">
      {children}
    </Text>
  ) : (
    <Text>{children}</Text>
  );
}

/** Memoised on the line's identity: typing in one line of a long invoice renders one card. */
export const LineCard = memo(function LineCardView({
  line,
  priceIncreasePct,
  onOpen,
  onEdit,
}: LineCardProps): ReactElement {
  const formatters = useFormatters();
  const amounts = toPricedLine(line);
  const [error] = isLineBlank(line) ? [] : Object.values(getDraftLineErrors(line));
  const warnings = getDraftLineWarnings(line);
  const flag = warnings[0] && describeLineWarning(warnings[0], line, formatters);
  const isMarked = (...fields: string[]): boolean => warnings.some(({field}) => fields.includes(field));
  const hasPackOffer = warnings[0]?.code === 'pack_size_required' && Boolean(warnings[0].proposedPack);
  const title = getLineName(line);

  return (
    <Card shape="row" isPadded={false} outline={error ? 'danger' : flag && 'warning'}>
      <Pressable
        role="button"
        accessibilityHint="Edits this line"
        onPress={() => onOpen(line.id)}
        className="gap-1.5 px-3.5 py-3 active:opacity-60">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
              <Text variant="title" numberOfLines={3} className="shrink">
                {title}
              </Text>
              <LineTypeBadge line={line} />
            </View>
            <Text variant="detail" tone="muted">
              <MarkedValue isMarked={isMarked('quantity', 'unit')}>
                {formatLineQuantity(amounts, formatters)}
              </MarkedValue>
              {' × '}
              <MarkedValue isMarked={isMarked('unitPrice')}>
                {formatters.formatUnitPrice(amounts.unitPrice)}
              </MarkedValue>
              {formatLineDiscount(amounts, formatters)}
            </Text>
            {line.rawDescription !== '' && normalizeText(line.rawDescription) !== normalizeText(title) && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {line.rawDescription}
              </Text>
            )}
          </View>
          <View className="max-w-[50%] items-end gap-1">
            <Text
              variant="amount"
              tone={isMarked('lineTotal') ? 'warning' : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {formatters.formatMoney(amounts.lineTotal)}
            </Text>
            {priceIncreasePct !== null && <PriceChangeBadge changePct={priceIncreasePct} />}
            {flag && !error && !hasPackOffer && <Badge tone="warning" label={flag.label} />}
          </View>
        </View>
        <FieldMessage error={error} warning={flag?.reason} />
      </Pressable>
      <AcceptPackButton line={line} className="-mt-1 px-3.5 pb-3" onEdit={edit => onEdit(line.id, edit)} />
    </Card>
  );
});
