export interface Haptics {
  playKeyPress: () => void;
}
