import { describe, expect, it } from 'vitest';

import { addMember, createPairedDevice } from '../../support/factories';
import type { PairedDevice } from '../../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const ROSA = { name: 'Rosa', phone: '+34622000001' };
const MARC = { name: 'Marc', phone: '+34622000002' };
const LAURA = { name: 'Laura', phone: '+34622000003' };
const PAU = { name: 'Pau', phone: '+34622000004' };

type ListName = 'sos-contacts' | 'auto-answer-numbers';

function putList({ owner, device }: PairedDevice, listName: ListName, items: object[]) {
  return owner.client.put(`/devices/${device.id}/${listName}`).send({ items });
}

async function getList({ owner, device }: PairedDevice, listName: ListName) {
  return (await owner.client.get(`/devices/${device.id}/${listName}`).expect(200)).body.items;
}

describe('SOS contacts', () => {
  it('acceptance check 10: a fourth number is refused', async () => {
    const paired = await createPairedDevice(server);
    await putList(paired, 'sos-contacts', [ROSA, MARC, LAURA]).expect(200);

    const response = await putList(paired, 'sos-contacts', [ROSA, MARC, LAURA, PAU]).expect(400);

    expect(response.body.error.fields).toEqual({ items: 'sos_contact_count' });
    expect(await getList(paired, 'sos-contacts')).toMatchObject([ROSA, MARC, LAURA]);
  });

  it('acceptance check 10: a member can neither read nor change the numbers', async () => {
    const paired = await createPairedDevice(server);
    const { client } = await addMember(server, paired);
    const path = `/devices/${paired.device.id}/sos-contacts`;

    await client.get(path).expect(403);
    await client
      .put(path)
      .send({ items: [MARC] })
      .expect(403);
  });

  it('are shown to a member as names in call order', async () => {
    const paired = await createPairedDevice(server);
    const { client } = await addMember(server, paired);

    await putList(paired, 'sos-contacts', [MARC, ROSA, LAURA]).expect(200);

    const response = await client.get(`/devices/${paired.device.id}`);
    expect(response.body.sosContactNames).toEqual(['Marc', 'Rosa', 'Laura']);
  });

  it('can be reordered', async () => {
    const paired = await createPairedDevice(server);
    await putList(paired, 'sos-contacts', [ROSA, MARC]).expect(200);

    await putList(paired, 'sos-contacts', [MARC, ROSA]).expect(200);

    expect(await getList(paired, 'sos-contacts')).toMatchObject([
      { ...MARC, order: 1 },
      { ...ROSA, order: 2 },
    ]);
  });

  it('cannot lose their last number', async () => {
    const response = await putList(await createPairedDevice(server), 'sos-contacts', []).expect(
      400,
    );

    expect(response.body.error.fields).toEqual({ items: 'sos_contact_count' });
  });
});

describe('auto-answer numbers', () => {
  it('can all be removed', async () => {
    const paired = await createPairedDevice(server);

    await putList(paired, 'auto-answer-numbers', []).expect(200);

    expect(await getList(paired, 'auto-answer-numbers')).toEqual([]);
  });
});

describe.each<ListName>(['sos-contacts', 'auto-answer-numbers'])(
  'numbers typed into %s',
  (listName) => {
    it.each(['+34 622 00 00 02', '0034622000002', '(622) 00-00-02'])(
      'normalizes "%s"',
      async (phone) => {
        const paired = await createPairedDevice(server);

        await putList(paired, listName, [{ ...MARC, phone }]).expect(200);

        expect(await getList(paired, listName)).toMatchObject([{ phone: MARC.phone }]);
      },
    );

    it('refuses one number in two formats', async () => {
      const items = [ROSA, { ...MARC, phone: '622 00 00 01' }];

      const response = await putList(await createPairedDevice(server), listName, items).expect(400);

      expect(response.body.error.fields).toEqual({ items: 'phone_duplicate' });
    });

    it('names the entry that is no phone number', async () => {
      const items = [ROSA, { ...MARC, phone: '622' }];

      const response = await putList(await createPairedDevice(server), listName, items).expect(400);

      expect(response.body.error.fields).toEqual({ 'items.1.phone': 'phone_invalid' });
    });
  },
);
