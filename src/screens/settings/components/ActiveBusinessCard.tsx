import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {ROLE_LABELS} from '../../../features/auth/roles';
import {useAccount} from '../../../features/auth/useAccount';
import {useBusiness} from '../../../features/auth/useBusiness';
import {BusinessSwitcherSheet} from '../../../navigation/BusinessSwitcherSheet';

/** A longer name is set in smaller type. */
const MAX_HEADING_LENGTH = 28;

export function ActiveBusinessCard(): ReactElement {
  const navigation = useNavigation();
  const {name, role, currency} = useBusiness();
  const businessCount = useAccount().data?.businesses.length ?? 1;
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  const addBusiness = (): void => navigation.navigate('CreateBusiness');

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={name} size="large" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant={name.length > MAX_HEADING_LENGTH ? 'section' : 'heading'}>
            {name}
          </Text>
          <Text variant="detail" tone="muted">
            {ROLE_LABELS[role]} · {currency}
          </Text>
        </View>
      </View>
      {businessCount > 1 ? (
        <Button
          variant="secondary"
          size="small"
          icon="swap-horizontal"
          label="Switch or add a business"
          onPress={() => setIsSwitcherVisible(true)}
        />
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label="Add another business"
          onPress={addBusiness}
        />
      )}
      <BusinessSwitcherSheet
        visible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
        onAddBusiness={addBusiness}
      />
    </Card>
  );
}
