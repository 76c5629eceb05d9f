import iconv from 'iconv-lite';

export const EXTRACT_COLUMNS =
  `NoticeId,Title,Sol#,Department/Ind.Agency,CGAC,Sub-Tier,FPDS Code,Office,AAC Code,PostedDate,Type,
BaseType,ArchiveType,ArchiveDate,SetASideCode,SetASide,ResponseDeadLine,NaicsCode,ClassificationCode,
PopStreetAddress,PopCity,PopState,PopZip,PopCountry,Active,AwardNumber,AwardDate,Award$,Awardee,
PrimaryContactTitle,PrimaryContactFullname,PrimaryContactEmail,PrimaryContactPhone,PrimaryContactFax,
SecondaryContactTitle,SecondaryContactFullname,SecondaryContactEmail,SecondaryContactPhone,
SecondaryContactFax,OrganizationType,State,City,ZipCode,CountryCode,AdditionalInfoLink,Link,Description`.split(
    /,\s*/,
  );

export type ExtractRow = Record<string, string | undefined>;

/** The bytes of a daily extract, quoted and encoded as SAM.gov writes it. */
export function extractBytes(rows: ExtractRow[]): Buffer {
  const lines = [EXTRACT_COLUMNS, ...rows.map(row => EXTRACT_COLUMNS.map(name => row[name] ?? ''))];
  const text = lines.map(
    cells => `${cells.map(cell => `"${cell.replaceAll('"', '""')}"`).join(',')}\n`,
  );
  return Buffer.from(iconv.encode(text.join(''), 'windows-1252'));
}
