/** A photo or video that fills the free space. */
export interface MediaProps {
  uri: string;
  /** Names it for screen readers. */
  label: string;
}
