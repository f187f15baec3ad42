// `npm run dev:api` imports this file before tsx, whose loader thread triples the time to load a
// module. These libraries have most of the server's modules, and need no compilation.
import 'chrono-node/en';
import 'chrono-node/es';
import 'chrono-node/pt';
import 'es-toolkit';
import 'express';
import 'kysely';
import 'nodemailer';
import 'pg';
import 'postal-mime';
import 'sharp';
import 'smtp-server';
import 'zod';
