export {countOf} from '@bidfinder/core/units/counts';
