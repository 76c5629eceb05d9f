export function readableTitle(title: string): string {
  return title.replace(/^[A-Z0-9]{1,4}--\s*/, '') || 'Untitled notice';
}

export function readableAgency({
  department,
  subTier,
}: {
  department: string;
  subTier: string;
}): string {
  return subTier || department;
}
