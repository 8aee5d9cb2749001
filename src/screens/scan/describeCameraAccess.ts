import type {ButtonProps} from '../../components/Button';
import type {CameraNoticeProps} from './components/CameraNotice';
import type {CameraAccess} from './useCameraAccess';

interface NoticeActions {
  isPicking: boolean;
  pickFiles(): void;
  openSettings(): void;
  startCamera(): void;
}

/** What replaces the camera picture, if anything. `notRequested` is a scan that began with the file picker. */
export function describeCameraAccess(
  access: CameraAccess | 'notRequested',
  actions: NoticeActions,
): CameraNoticeProps | undefined {
  const filesAction: ButtonProps = {
    label: 'Choose a photo or PDF',
    icon: 'documents-outline',
    isLoading: actions.isPicking,
    onPress: actions.pickFiles,
  };
  switch (access) {
    case 'notRequested':
      return {
        icon: 'documents-outline',
        title: 'Add the invoice’s pages',
        message: 'Choose photos or a PDF from your files, or use the camera.',
        action: filesAction,
        secondaryAction: {label: 'Use the camera', icon: 'camera-outline', onPress: actions.startCamera},
      };
    case 'undetermined':
      return {
        icon: 'camera-outline',
        title: 'Allow the camera',
        message: 'Pricelark uses it only to photograph your invoices.',
        secondaryAction: filesAction,
      };
    case 'denied':
      return {
        icon: 'camera-outline',
        title: 'The camera is turned off',
        message: 'To photograph invoices, allow Pricelark to use the camera in your phone’s settings.',
        action: {label: 'Open settings', icon: 'settings-outline', onPress: actions.openSettings},
        secondaryAction: filesAction,
      };
    case 'unavailable':
      return {
        icon: 'videocam-off-outline',
        title: 'The camera isn’t available',
        message: 'Another app may be using it. You can still add the invoice from your files.',
        action: filesAction,
        secondaryAction: {label: 'Try the camera again', icon: 'refresh', onPress: actions.startCamera},
      };
    default:
      return undefined;
  }
}
