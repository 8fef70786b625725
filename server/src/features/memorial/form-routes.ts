import { VisitorMemoryFields } from '@grief/shared/contract/memorial';
import type { Html } from '@grief/shared/html';
import { Email, Id, text } from '@grief/shared/text';
import { ORPCError } from '@orpc/server';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Services } from '../../core/services';
import { findPublished, publicPath } from './addresses';
import { sendPage } from './page/document';
import { memoryFormPage, reportPage, thanksPage, type Filled } from './page/forms';
import { readVisitorMemories } from './read';
import { notAvailable, readVisit, type Visit } from './visit';
import { leaveMemory, report } from './visitors';

/** Browsers send each line break as two characters, which would count twice against a limit. */
const Typed = z
  .record(
    z.string(),
    z
      .string()
      .overwrite((value) => value.replaceAll('\r\n', '\n'))
      .catch(''),
  )
  .catch({});

const Report = z.object({
  reason: text(2000).trim().min(1, 'Please say what is wrong.'),
  email: z
    .string()
    .trim()
    .refine(
      (typed) => !typed || Email.safeParse(typed).success,
      'Please check this address, or leave it empty.',
    ),
  memory: Id.catch(''),
});

interface Form<Fields> {
  name: string;
  schema: z.ZodType<Fields>;
  blank: Filled['values'];
  page(visit: Visit, filled: Filled): Html | Promise<Html>;
  accept(services: Services, visit: Visit, address: string, fields: Fields): Promise<void>;
  thanks: string;
}

/** A form that is refused comes back with all that was typed. One that is accepted moves on, so reloading is safe. */
function serveForm<Fields>(http: FastifyInstance, services: Services, form: Form<Fields>): void {
  const route = `${publicPath(':slug')}/${form.name}`;
  const visitOf = async (params: unknown): Promise<Visit> =>
    readVisit(services.db, (await findPublished(services, params)) ?? notAvailable());

  http.get(route, async ({ params }, reply) =>
    sendPage(reply, await form.page(await visitOf(params), { values: form.blank })),
  );

  http.post(route, async ({ params, body, ip }, reply) => {
    const visit = await visitOf(params);
    const values = { ...form.blank, ...Typed.parse(body) };
    const { data, error } = form.schema.safeParse(values);
    if (error) {
      const errors = Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
      return sendPage(reply.code(400), await form.page(visit, { values, errors }));
    }
    try {
      await form.accept(services, visit, ip, data);
    } catch (refusal) {
      if (!(refusal instanceof ORPCError)) throw refusal;
      reply.code(refusal.code === 'TOO_MANY_REQUESTS' ? 429 : 403);
      return sendPage(reply, await form.page(visit, { values, refusal: refusal.message }));
    }
    return reply.redirect(`${visit.path}/${form.name}/sent`, 303);
  });

  http.get(`${route}/sent`, async ({ params }, reply) =>
    sendPage(reply, thanksPage(await visitOf(params), form.thanks)),
  );
}

export function serveForms(http: FastifyInstance, services: Services): void {
  serveForm(http, services, {
    name: 'memories',
    schema: VisitorMemoryFields,
    blank: { name: '', text: '' },
    page: memoryFormPage,
    accept: leaveMemory,
    thanks: 'Your memory has been sent to the family. It will show on the page if they choose to share it.',
  });
  serveForm(http, services, {
    name: 'report',
    schema: Report,
    blank: { reason: '', email: '', memory: '' },
    page: async (visit, filled) =>
      reportPage(
        visit,
        filled,
        await readVisitorMemories(services.db, { spaceId: visit.spaceId, approved: true }),
      ),
    accept: report,
    thanks: 'Your report has been sent to the people who run this service.',
  });
}
