import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import type {ScanPages} from '../useScanPages';

interface CaptureBarProps extends Pick<ScanPages, 'task'> {
  pageCount: number;
  onCapture(): void;
  onPickFiles(): void;
  onDone(): void;
}

export function CaptureBar({task, pageCount, onCapture, onPickFiles, onDone}: CaptureBarProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 items-start">
        <Pressable
          role="button"
          aria-label="Files"
          onPress={() => onPickFiles()}
          className="min-h-11 flex-row items-center gap-2.5 pr-3 active:opacity-60">
          {task === 'picking' ? (
            <Spinner tone="on-fill" />
          ) : (
            <Icon name="folder-outline" size={24} tone="on-fill" />
          )}
          <Text variant="detail" weight="700" tone="on-fill" className="shrink">
            Files
          </Text>
        </Pressable>
      </View>
      <Pressable
        role="button"
        aria-label="Take photo"
        disabled={task !== null}
        onPress={() => onCapture()}
        className="h-[74px] w-[74px] rounded-full border-[3px] border-on-fill p-1 active:opacity-60">
        <View className="flex-1 items-center justify-center rounded-full bg-on-fill">
          {task === 'capturing' && <Spinner tone="accent" />}
        </View>
      </Pressable>
      <View className="flex-1 items-end">
        {pageCount > 0 && <Button label={`Done (${pageCount})`} disabled={task !== null} onPress={onDone} />}
      </View>
    </View>
  );
}
