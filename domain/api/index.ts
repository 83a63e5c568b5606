import type {accountApi} from './account';
import type {chatApi} from './chat';
import type {communityApi} from './community';
import type {deskApi} from './desk';
import type {marketplaceApi} from './marketplace';
import type {moderationApi} from './moderation';

/** One callable function for each area, so that a busy action keeps its neighbours warm. */
export interface Api {
  account: typeof accountApi;
  chat: typeof chatApi;
  community: typeof communityApi;
  desk: typeof deskApi;
  marketplace: typeof marketplaceApi;
  moderation: typeof moderationApi;
}
