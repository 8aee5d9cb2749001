import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import type {CameraHandle} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';
import {PDF_MIME_TYPE} from '../../features/invoicePages/pageSources';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import type {ScreenProps} from '../../navigation/routes';
import {useLeaveGuard} from '../../navigation/useLeaveGuard';
import {useQueuedWrite} from '../../sync/useWrite';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {formatCount} from '../../utils/formatCount';
import {CameraNotice} from './components/CameraNotice';
import {CaptureBar} from './components/CaptureBar';
import {PageThumbnails} from './components/PageThumbnails';
import {ScanHeader} from './components/ScanHeader';
import {Viewfinder} from './components/Viewfinder';
import {describeCameraAccess} from './describeCameraAccess';
import {useCameraAccess} from './useCameraAccess';
import {useScanPages} from './useScanPages';

const CAMERA_HINTS = ['Fit the whole page inside the frame', 'Add the next page, or tap Done'];

function Scanner({navigation, route}: ScreenProps<'Scan'>): ReactElement {
  const {camera, links} = useDevice();
  const insets = useSafeAreaInsets();
  const write = useQueuedWrite(route.params?.writeId);
  const scan = useScanPages(write?.operation === 'uploadInvoice' ? write : undefined);
  const {pages, unsentPageCount, isRestored, problem, task} = scan;
  const startsWithFiles = route.params?.source === 'files';
  const [isCameraRequested, setIsCameraRequested] = useState(!startsWithFiles);
  const {access, reportFailure, retry} = useCameraAccess(isCameraRequested);
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const cameraRef = useRef<CameraHandle>(null);

  const allowLeaving = useLeaveGuard(
    unsentPageCount > 0,
    {
      title: `Discard ${formatCount(unsentPageCount, 'page')}?`,
      message: 'This scan hasn’t been sent yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep scanning',
      isDestructive: true,
    },
    scan.discardPages,
  );

  async function finishScan(): Promise<void> {
    const invoiceId = await scan.queueUpload();
    if (invoiceId === undefined) return;
    allowLeaving();
    navigation.replace('ReviewInvoice', {invoiceId});
  }

  /** A PDF on its own is the whole invoice, so it needs no Done. */
  async function addPickedFiles(): Promise<void> {
    const pickedFiles = await scan.pickFiles();
    const isSinglePdf = pickedFiles?.length === 1 && pickedFiles[0]?.mimeType === PDF_MIME_TYPE;
    if (isSinglePdf && pages.length === 0) await finishScan();
  }

  const scanPickedFiles = useEffectEvent(async () => {
    // The picked files may be another invoice than the restored pages.
    if (isRestored) return;
    const pickedFiles = await scan.pickFiles();
    if (pickedFiles?.length === 0) navigation.goBack();
    else if (pickedFiles) await finishScan();
  });
  useEffect(() => {
    if (startsWithFiles) scanPickedFiles();
  }, [startsWithFiles]);

  const notice = describeCameraAccess(isCameraRequested ? access : 'notRequested', {
    isPicking: task === 'picking',
    pickFiles: addPickedFiles,
    openSettings: links.openAppSettings,
    startCamera() {
      setIsCameraRequested(true);
      retry();
    },
  });
  const hasCamera = access === 'granted';

  return (
    <View className="flex-1 bg-camera" style={{paddingTop: insets.top}}>
      <ScanHeader
        pageCount={pages.length}
        torch={hasCamera ? {isOn: isTorchOn, onChange: setIsTorchOn} : undefined}
        onClose={navigation.goBack}
      />
      <View className="flex-1 overflow-hidden">
        {hasCamera && (
          <camera.View
            ref={cameraRef}
            isActive={isAppActive && isFocused}
            isTorchOn={isTorchOn}
            style={StyleSheet.absoluteFill}
            onError={reportFailure}
          />
        )}
        {notice ? <CameraNotice {...notice} /> : <Viewfinder />}
      </View>
      <View className="gap-3 px-4 pt-2" style={{paddingBottom: insets.bottom + 16}}>
        {problem && <Banner tone="danger" {...problem} />}
        {isRestored && !problem && (
          <Banner
            tone="warning"
            message="Your unfinished scan was kept"
            detail="Finish it, or remove its pages to start another."
          />
        )}
        {(!notice || pages.length > 0) && (
          <PageThumbnails
            pages={pages}
            hint={notice ? undefined : CAMERA_HINTS[pages.length]}
            onRemove={scan.removePage}
          />
        )}
        {notice ? (
          pages.length > 0 && (
            <Button label={`Done (${pages.length})`} isLoading={task === 'saving'} onPress={finishScan} />
          )
        ) : (
          <CaptureBar
            task={task}
            pageCount={pages.length}
            onCapture={() => scan.takePhoto(cameraRef)}
            onPickFiles={addPickedFiles}
            onDone={finishScan}
          />
        )}
      </View>
    </View>
  );
}

/** The camera's background is dark in both themes, so its buttons and banners are too. */
export function ScanScreen(props: ScreenProps<'Scan'>): ReactElement {
  return (
    <ThemeProvider preference="dark">
      <Scanner {...props} />
    </ThemeProvider>
  );
}
