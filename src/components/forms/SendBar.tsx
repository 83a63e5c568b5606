import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {setDraft, useDraft} from '../../hooks/app/drafts';
import {radius, space, TAP_TARGET} from '../../styles/tokens';
import {IconButton} from '../ui/Button';
import {SendHorizontal} from '../ui/icons';
import {Input} from '../ui/Input';
import {Row, Stack} from '../ui/Layout';
import {CharactersLeft, Problem} from './Field';

const TALLEST = 124;

interface SendBarProps {
  label: string;
  /** Whose draft it edits: a game's id or a post's. */
  place: string;
  most: number;
  problem?: string;
  /** When this changes to something, the field takes the focus. */
  focusOn?: unknown;
  leading?: ReactNode;
  onType(): void;
  onFocus?(): void;
  onSend(): void;
}

/** A field that grows with its text, and its Send button. A keystroke redraws nothing outside it. */
export function SendBar({
  label,
  place,
  most,
  problem,
  focusOn,
  leading,
  onType,
  onFocus,
  onSend,
}: SendBarProps) {
  const text = useDraft(place);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [height, setHeight] = useState(TAP_TARGET);
  useEffect(() => {
    if (focusOn) {
      input.current?.focus();
    }
  }, [focusOn]);

  return (
    <Stack gap="xs" style={styles.bar}>
      <Row inset>
        <Stack fill>
          <Problem text={problem} />
        </Stack>
        <CharactersLeft text={text} most={most} />
      </Row>
      <Stack style={[styles.controls, !leading && styles.alone]}>
        {leading}
        <Input
          ref={input}
          multiline
          rows={1}
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={typed => {
            setDraft(place, typed);
            onType();
          }}
          onFocus={onFocus}
          onContentSizeChange={({nativeEvent}) =>
            setHeight(nativeEvent.contentSize.height)
          }
          style={[
            styles.input,
            {height: text ? Math.min(height, TALLEST) : TAP_TARGET},
          ]}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          tone={text.trim() ? 'accent' : 'muted'}
          onPress={onSend}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {paddingBottom: space.sm},
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: space.xs,
  },
  alone: {paddingLeft: space.md},
  input: {
    flex: 1,
    minWidth: 0,
    borderRadius: radius.switch + space.xs,
    paddingHorizontal: space.lg,
  },
});
