import Database from 'lucide-react-native/icons/database';
import Landmark from 'lucide-react-native/icons/landmark';
import type {ReactElement} from 'react';
import {Card} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';
import {Txt} from '../../../components/ui/Txt';
import {POLICIES} from '../../../constants/policies';
import {openExternal} from '../../../utils/openExternal';

type Link = {title: string; detail?: string; url: string};

const CREDITS: Link[] = [
  {title: 'SAM.gov', detail: 'Notices and their documents', url: 'https://sam.gov'},
  {
    title: 'GeoNames',
    detail: 'ZIP codes and place names, adapted',
    url: 'https://www.geonames.org',
  },
  {
    title: 'CC BY 4.0',
    detail: "The licence of GeoNames' data",
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {title: 'US Census Bureau', detail: 'ZIP area coordinates', url: 'https://www.census.gov'},
  {
    title: '© OpenStreetMap contributors',
    detail: 'Time zone borders, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Poppins',
    detail: 'The typeface, under the SIL Open Font License 1.1',
    url: 'https://github.com/itfoundry/Poppins',
  },
];

const rowsOf = (links: Link[]): ReactElement[] =>
  links.map(({url, ...words}) => (
    <ListRow key={url} {...words} onPress={() => openExternal(url)} />
  ));

export function AboutScreen(): ReactElement {
  return (
    <Page header={<TopBar title="About" />}>
      <Card title="Not a government app" icon={Landmark} tone="amber">
        <Txt kind="small">
          Federal Bid Finder does not represent any government agency, and submits nothing for you.
          Registering in SAM is free. Always check a bid against its solicitation on SAM.gov.
        </Txt>
      </Card>
      <Card>{rowsOf(POLICIES)}</Card>
      <Card title="Credits" icon={Database}>
        {rowsOf(CREDITS)}
      </Card>
    </Page>
  );
}
