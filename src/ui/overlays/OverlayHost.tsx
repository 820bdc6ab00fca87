import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar } from 'react-native-keyboard-controller';

/** Adds or replaces the overlay with this `id`. A null `content` removes it. */
type SetOverlay = (id: string, content: ReactNode) => void;

export const OverlayContext = createContext<SetOverlay | null>(null);

/**
 * Draws sheets and dialogs above `children`. A native `Modal` is not used, because iOS drops a
 * share sheet, picker or second modal that is presented while the first one is still closing.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays((previousOverlays) => {
      const nextOverlays = new Map(previousOverlays).set(id, content);
      if (content === null) {
        nextOverlays.delete(id);
      }
      return nextOverlays;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {Array.from(overlays, ([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {/* The group keeps Previous and Next from reaching the fields behind the overlay. */}
          <KeyboardToolbar.Group style={styles.content}>{content}</KeyboardToolbar.Group>
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
