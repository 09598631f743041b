import { account } from './account';
import { auth } from './auth';
import { book } from './book';
import { bookForm } from './bookForm';
import { catalog } from './catalog';
import { catalogModeration } from './catalogModeration';
import { chat } from './chat';
import { clubs } from './clubs';
import { comments } from './comments';
import { common } from './common';
import { composer } from './composer';
import { events } from './events';
import { feed } from './feed';
import { library } from './library';
import { meeting } from './meeting';
import { messages } from './messages';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { network } from './network';
import { notifications } from './notifications';
import { people } from './people';
import { photos } from './photos';
import { post } from './post';
import { profile } from './profile';
import { poll } from './poll';
import { reading } from './reading';
import { statistics } from './statistics';
import { report } from './report';
import { scanner } from './scanner';
import { settings } from './settings';
import { shelf } from './shelf';
import { shelfImport } from './shelfImport';
import { spoiler } from './spoiler';
import { quotation } from './quotation';
import { drafts } from './drafts';
import { savedPosts } from './savedPosts';
import { shareImage } from './shareImage';

export const turkishTranslation = {
  account,
  moderation,
  report,
  auth,
  book,
  clubs,
  comments,
  common,
  meeting,
  events,
  chat,
  composer,
  feed,
  library,
  messages,
  navigation,
  network,
  notifications,
  people,
  photos,
  post,
  spoiler,
  quotation,
  drafts,
  savedPosts,
  shareImage,
  profile,
  statistics,
  reading,
  poll,
  settings,
  shelf,
  shelfImport,
  scanner,
  catalogModeration,
  catalog,
  bookForm,
};
