import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import type {OrderDraft} from '../../../features/orderDrafts/orderDraft';
import type {ApiError} from '../../../services/apiError';
import {getErrorMessage} from '../../../services/errorMessages';

function describeSaveError(error: ApiError, {lines, supplierName}: OrderDraft): string {
  const path = error.errors?.find(({code}) => code === 'not_found')?.path;
  if (path === 'supplierId') return `${supplierName || 'This supplier'} has been deleted. Choose another.`;
  const line = lines.find((_line, index) => path === `lines.${index}.productId`);
  return line
    ? `${line.productName || 'A product'} has been deleted. Take it off the order.`
    : getErrorMessage(error);
}

export function SaveErrorBanner({draft, error}: {draft: OrderDraft; error: ApiError}): ReactElement {
  return <Banner tone="danger" message="Not saved" detail={describeSaveError(error, draft)} />;
}
