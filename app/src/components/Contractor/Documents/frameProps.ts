export type FrameProps = {
  title: string;
  /** Called for each load, so that it can name the reader's latest place. */
  urlToLoad: () => string;
  /** A new one moves within the document without loading it again. */
  fragment: string;
  onPlace: (place: string) => void;
};
