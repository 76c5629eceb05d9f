import {Uuid} from '@bidfinder/core/api/schema';

const UUID = new RegExp(Uuid.pattern!);

export const isUuid = (text: string): boolean => UUID.test(text);
