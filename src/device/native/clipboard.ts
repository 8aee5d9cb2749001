import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../Device';

export const clipboard: Clipboard = {
  copyText: async text => NativeClipboard.setString(text),
};
