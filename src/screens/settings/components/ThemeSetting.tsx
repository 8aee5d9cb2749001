import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {preferencesChanged} from '../../../features/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {SettingsRow} from './SettingsRow';

const THEME_OPTIONS = [
  {value: 'system', label: 'Automatic'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function ThemeSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(state => state.preferences.theme);
  return (
    <View className="pb-3.5">
      <SettingsRow
        icon="contrast-outline"
        title="Theme"
        subtitle={selectedTheme === 'system' ? 'Follows your phone' : `Always ${selectedTheme}`}
      />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={selectedTheme}
        onChange={theme => dispatch(preferencesChanged({theme}))}
      />
    </View>
  );
}
