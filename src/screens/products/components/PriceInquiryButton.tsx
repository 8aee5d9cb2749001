import {useState, type ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {PriceInquirySheet} from '../../../features/priceInquiry/PriceInquirySheet';
import type {PriceAlert} from '../../../services/generatedApi';

export function PriceInquiryButton({alert}: {alert: PriceAlert}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="chatbubble-ellipses-outline"
        label="Query this rise"
        className="grow"
        onPress={() => setIsSheetOpen(true)}
      />
      <PriceInquirySheet alert={alert} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
