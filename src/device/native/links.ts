import {Linking} from 'react-native';
import type {Links} from '../Device';

export const links: Links = {
  // Needs the whatsapp scheme in Info.plist's LSApplicationQueriesSchemes and AndroidManifest.xml's <queries>.
  isWhatsAppInstalled: () => Linking.canOpenURL('whatsapp://send'),
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
