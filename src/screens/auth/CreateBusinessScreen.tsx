import type {ReactElement} from 'react';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {CreateBusinessForm} from './components/CreateBusinessForm';

export function CreateBusinessScreen(): ReactElement {
  return <CreateBusinessForm header={<ScreenHeader title="Create business" />} />;
}
