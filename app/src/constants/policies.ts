import {SERVER_URL} from './buildSettings';

export const POLICIES = [
  {title: 'Terms of use', url: `${SERVER_URL}/terms`},
  {title: 'Privacy policy', url: `${SERVER_URL}/privacy`},
];
