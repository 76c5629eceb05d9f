// A process that serves the samples, with both stores faked and one paid-for unlock waiting in each.
import {startFakeApple} from '../../../server/test/billing/support/fake-apple';
import {startFakePlay} from '../../../server/test/billing/support/fake-play';
import {startShop} from '../../../server/test/billing/support/shop';
import {ADVISER_EMAIL} from '../../../server/test/support/sign-in';

process.on('disconnect', () => process.exit());

const [apple, play] = [await startFakeApple(), await startFakePlay()];
const {url, storage} = await startShop([apple, play], {
  rows: undefined,
  env: {ADVISER_EMAILS: ADVISER_EMAIL},
});
const unlockProofs = {
  ios: apple.claim(apple.sell({productId: 'coach_unlock', expiresDate: undefined})).receipt,
  android: play.sellUnlock().token,
};
process.send({url, storage, unlockProofs});
