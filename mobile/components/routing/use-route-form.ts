import { routeInput, withDateCheck, type DocumentView, type RouteInput } from '@docflow/domain';
import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { api } from '@/lib/api/client';
import { chosenPartner, type Chosen } from '@/lib/documents/recipients';
import { knownBundle } from '@/lib/sync/remote';

/** The route as it is typed: its recipients have names, and a file is listed only once its tick was changed. */
export interface RouteValues extends z.input<typeof routeInput> {
  recipients: Chosen[];
  ticks: Record<string, boolean>;
}

export type Afterwards = 'document' | 'next';

interface RouteForm {
  form: UseFormReturn<RouteValues, unknown, RouteInput>;
  chosen: Chosen[];
  changeChosen(change: (chosen: Chosen[]) => Chosen[]): void;
  /** The files that a hand-off would take. */
  leaving: string[];
  tick(id: string, ticked: boolean): void;
  submit(afterwards: Afterwards): void;
}

/** Sending back goes to the sender, and so does the draft of a reply. */
function likelyRecipients(document: DocumentView, sendBack: boolean): Chosen[] {
  const answered =
    document.state === 'draft' && document.replyToId ? knownBundle(document.replyToId) : undefined;
  const source = sendBack ? document : answered && 'document' in answered ? answered.document : undefined;
  return source?.receivedFrom.slice(-1).map(chosenPartner) ?? [];
}

export function useRouteForm(
  document: DocumentView,
  sendBack: boolean,
  onRouted: (chosen: Chosen[], afterwards: Afterwards) => void,
): RouteForm {
  const schema = withDateCheck(routeInput, { field: 'deadline', today: useToday() });
  const form = useSchemaForm(schema as unknown as z.ZodType<RouteInput, RouteValues>, {
    recipients: likelyRecipients(document, sendBack),
    note: '',
    deadline: '',
    ticks: {},
    sendBack,
  });
  const draft = useFormDraft(`${sendBack ? 'sendBack' : 'route'}:${document.id}`, form);
  const [chosen, ticks] = useWatch({ control: form.control, name: ['recipients', 'ticks'] });
  const leaving = document.attachments
    .filter((file) => ticks[file.id] ?? file.sentByDefault)
    .map(({ id }) => id);
  const next = useRef<Afterwards>('document');

  const send = useSubmit(form, async (values) => {
    const route = { ...values, attachmentIds: leaving, revision: document.revision };
    await api.post(`/documents/${document.id}/route`, route);
    await draft.discard();
    onRouted(chosen, next.current);
  });

  return {
    form,
    chosen,
    leaving,
    changeChosen: (change) => {
      form.setValue('recipients', change(form.getValues('recipients')));
      form.clearErrors('recipients');
    },
    tick: (id, ticked) => form.setValue('ticks', { ...ticks, [id]: ticked }),
    submit: (afterwards) => {
      next.current = afterwards;
      send();
    },
  };
}
