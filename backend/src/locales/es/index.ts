import accountDeletion from './accountDeletion.json' with { type: 'json' };
import assistant from './assistant.json' with { type: 'json' };
import folders from './folders.json' with { type: 'json' };
import moderation from './moderation.json' with { type: 'json' };
import privacy from './privacy.json' with { type: 'json' };
import signInEmail from './signInEmail.json' with { type: 'json' };
import terms from './terms.json' with { type: 'json' };

export const es = { accountDeletion, assistant, folders, moderation, privacy, signInEmail, terms };
