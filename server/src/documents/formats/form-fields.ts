/** The parts of a pdf.js annotation that the reader and the viewer use. */
export type Annotation = {
  subtype: string;
  rect: number[];
  hidden?: boolean;
  fieldType?: string;
  fieldName?: string;
  alternativeText?: string;
  fieldValue?: string | string[] | null;
  multiLine?: boolean;
  /** 0 for left, 1 for centred and 2 for right. */
  textAlignment?: number | null;
  checkBox?: boolean;
  exportValue?: string;
  radioButton?: boolean;
  buttonValue?: string | null;
  contentsObj?: {str: string};
};

/** What someone typed into a form's field or onto the page. */
export function typedText(annotation: Annotation): string {
  const {subtype, hidden, fieldType, fieldValue, contentsObj} = annotation;
  if (subtype === 'FreeText') {
    return contentsObj?.str.trim() ?? '';
  }
  const holdsText = !hidden && (fieldType === 'Tx' || fieldType === 'Ch');
  return holdsText ? [fieldValue].flat().join(', ').trim() : '';
}
