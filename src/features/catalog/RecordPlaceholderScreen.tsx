import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {DetailSkeleton} from '../../components/Skeleton';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {QueryErrorState} from '../../services/QueryErrorState';
import type {QueryState} from '../../services/useCachedQuery';

/** Stands for a detail screen or form whose record is loading, failed to load or is deleted. */
export function RecordPlaceholderScreen({title, query}: {title: string; query: QueryState}): ReactElement {
  const navigation = useNavigation();

  function renderState(): ReactElement {
    if (query.isLoading) return <DetailSkeleton />;
    if (query.error && query.error.code !== 'not_found') return <QueryErrorState query={query} />;
    return (
      <EmptyState
        illustration="noResults"
        title="This has been deleted"
        action={{label: 'Go back', variant: 'secondary', onPress: navigation.goBack}}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}
