import {
  createAutoAnswerNumbersUpdateSchema,
  createSosContactsUpdateSchema,
} from '@nearwell/shared';
import { Router } from 'express';

import {
  getSimRegion,
  listAutoAnswerNumbers,
  listSosContacts,
  replaceAutoAnswerNumbers,
  replaceSosContacts,
} from './phoneLists';
import { deletePhoto, getPhoto, replacePhoto } from './photo';
import { readPhotoUpload } from './photoUpload';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';
import { requireOwner } from '../../middleware/requireMembership';

export function createSettingsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/devices/:deviceId/sos-contacts', requireOwner, async (_request, response) => {
    response.json({ items: await listSosContacts(context, response.locals.access) });
  });

  router.put('/devices/:deviceId/sos-contacts', requireOwner, async (request, response) => {
    const { access } = response.locals;
    const region = await getSimRegion(context, access);
    const update = parseInput(createSosContactsUpdateSchema(region), request.body);
    response.json({ items: await replaceSosContacts(context, access, update) });
  });

  router.get('/devices/:deviceId/auto-answer-numbers', async (_request, response) => {
    response.json({ items: await listAutoAnswerNumbers(context, response.locals.access) });
  });

  router.put('/devices/:deviceId/auto-answer-numbers', requireOwner, async (request, response) => {
    const { access } = response.locals;
    const region = await getSimRegion(context, access);
    const update = parseInput(createAutoAnswerNumbersUpdateSchema(region), request.body);
    response.json({ items: await replaceAutoAnswerNumbers(context, access, update) });
  });

  router.get('/devices/:deviceId/photo', async (_request, response) => {
    const jpeg = await getPhoto(context, response.locals.access);
    response.type('image/jpeg').send(jpeg);
  });

  router.put('/devices/:deviceId/photo', requireOwner, async (request, response) => {
    const upload = await readPhotoUpload(request, response);
    response.json(await replacePhoto(context, response.locals.access, upload));
  });

  router.delete('/devices/:deviceId/photo', requireOwner, async (_request, response) => {
    response.json(await deletePhoto(context, response.locals.access));
  });

  return router;
}
