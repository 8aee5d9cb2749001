import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {HeaderAction} from '../../../components/AppHeader';
import {Button} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import type {InvoiceUpload} from '../../../features/invoiceDrafts/useInvoiceWrites';
import {PagePicture} from '../../../features/invoicePages/PagePicture';
import {getPageSources} from '../../../features/invoicePages/pageSources';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {ScreenHeader} from '../../../navigation/ScreenHeader';
import type {Invoice} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store/hooks';
import {useDeleteScan} from '../useDeleteScan';

const SWEEP_TIMING = {duration: 1600, easing: Easing.inOut(Easing.quad)};
const RESTING_PROGRESS = 0.4;

const STAGES = {
  waitingToUpload: {
    icon: 'cloud-offline-outline',
    title: 'Waiting for a connection',
    detail: 'The scan is safe on this phone, and uploads by itself.',
  },
  waitingForResult: {
    icon: 'cloud-offline-outline',
    title: 'Waiting for a connection',
    detail: 'The scan is uploaded. Its lines show once you’re back online.',
  },
  uploading: {
    icon: 'cloud-upload-outline',
    title: 'Uploading',
    detail: 'You can leave. It will be waiting in Invoices.',
  },
  reading: {
    icon: 'scan-outline',
    title: 'Reading',
    detail: 'This takes a few seconds. You can leave and come back.',
  },
} satisfies Record<string, {icon: IconName; title: string; detail: string}>;

function ScanLine(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? RESTING_PROGRESS : 0);
  useEffect(() => {
    if (!isMotionReduced) progress.set(withRepeat(withTiming(1, SWEEP_TIMING), -1, true));
  }, [progress, isMotionReduced]);
  const sweepStyle = useAnimatedStyle(() => ({transform: [{translateY: `${progress.get() * 100}%`}]}));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, sweepStyle]}>
      <View className="-mt-5 h-10 justify-center">
        <View className="absolute inset-0 bg-accent opacity-10" />
        <View className="absolute inset-x-0 inset-y-3 bg-accent opacity-20" />
        <View className="h-[3px] bg-accent" />
      </View>
    </Animated.View>
  );
}

interface ProcessingViewProps {
  invoice: Invoice;
  upload: InvoiceUpload | undefined;
  onEnterManually(): void;
}

export function ProcessingView({invoice, upload, onEnterManually}: ProcessingViewProps): ReactElement {
  const navigation = useNavigation();
  const deleteScan = useDeleteScan(invoice.id);
  const isWaiting = useAppSelector(
    ({sync}) => !sync.isConnected || (upload !== undefined && sync.transientError !== null),
  );
  const waitingStage = upload ? STAGES.waitingToUpload : STAGES.waitingForResult;
  const activeStage = upload ? STAGES.uploading : STAGES.reading;
  const {icon, title, detail} = isWaiting ? waitingStage : activeStage;
  const [source] = getPageSources(invoice, upload?.args.pages);
  useAnnouncement(title);

  return (
    <Screen
      header={
        <ScreenHeader title="Review invoice">
          <HeaderAction icon="trash-outline" label="Delete scan" onPress={deleteScan} />
        </ScreenHeader>
      }
      footer={
        <>
          <View accessible role="status" className="flex-row items-center gap-3 py-1">
            <IconTile icon={icon} tone={isWaiting ? 'warning' : 'primary'} size="large" />
            <View className="flex-1 gap-0.5">
              <Text variant="section">{title}</Text>
              <Text variant="detail" tone="muted">
                {detail}
              </Text>
            </View>
          </View>
          <View className="flex-row gap-3">
            <Button
              variant="secondary"
              label="Enter it myself"
              className="shrink grow"
              onPress={onEnterManually}
            />
            {isWaiting && <Button label="Done" className="w-[40%]" onPress={navigation.goBack} />}
          </View>
        </>
      }>
      <View className="flex-1 overflow-hidden bg-viewer p-5">
        <View className="flex-1">{source && <PagePicture source={source} resizeMode="contain" />}</View>
        {!isWaiting && <ScanLine />}
      </View>
    </Screen>
  );
}
