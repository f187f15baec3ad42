import assistant from './assistant.json' with { type: 'json' };
import folders from './folders.json' with { type: 'json' };
import moderation from './moderation.json' with { type: 'json' };
import signInEmail from './signInEmail.json' with { type: 'json' };

export const en = { assistant, folders, moderation, signInEmail };
