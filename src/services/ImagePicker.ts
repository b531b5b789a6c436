import type { PickedDocument } from './DocumentPicker';

export interface ImagePicker {
  /** Opens the system photo picker. The file is not validated or scaled. Resolves to null if the user cancels. */
  pickImage(): Promise<PickedDocument | null>;
}
