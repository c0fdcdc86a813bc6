import {
  custodyOf,
  isHandOff,
  isRecalled,
  toOrgOf,
  type Custody,
  type DocumentFacts,
  type DocumentRecord,
  type HandOff,
  type Step,
  type StoredFile,
} from './record';

/** What one organization knows of a document. Every view is made from this and nothing else. */
export interface Slice {
  facts: DocumentFacts;
  custody: Custody;
  /** Its own members' steps, and the hand-offs from or to it. */
  steps: Step[];
  files: StoredFile[];
  /** Hand-offs to partners that it has not had the document back from. */
  out: HandOff[];
  /** Hand-offs from partners that have not had it back. */
  in: HandOff[];
}

/** The hand-offs that still stand: not recalled, and not answered by one in the other direction. */
export function standingHandOffs(steps: Step[]): HandOff[] {
  const later = new Set<string>();
  const standing: HandOff[] = [];
  for (const step of steps.filter(isHandOff).reverse()) {
    if (isRecalled(step)) continue;
    if (!later.has(`${step.toId} ${step.fromOrgId}`)) standing.push(step);
    later.add(`${step.fromOrgId} ${step.toId}`);
  }
  return standing.reverse();
}

export const isArrivalIn = (orgId: string, step: Step): boolean =>
  isHandOff(step) && step.toId === orgId && !isRecalled(step);

/** Null when the document has not reached the organization, or every hand-off to it was recalled. */
export function sliceFor(record: DocumentRecord, orgId: string): Slice | null {
  const custody = custodyOf(record, orgId);
  if (!custody) return null;
  const steps = record.steps.filter((step) => step.fromOrgId === orgId || toOrgOf(step) === orgId);
  const arrivals = steps.filter((step) => isArrivalIn(orgId, step));
  if (record.facts.orgId !== orgId && arrivals.length === 0) return null;
  const arrived = new Set(arrivals.flatMap((step) => step.fileIds ?? []));
  const standing = standingHandOffs(steps);
  return {
    facts: record.facts,
    custody,
    steps,
    files: record.files.filter((file) => file.orgId === orgId || arrived.has(file.id)),
    out: standing.filter((step) => step.fromOrgId === orgId),
    in: standing.filter((step) => step.toId === orgId),
  };
}

/** The partners that this organization has sent the document to, or had it from. */
export const exchangePartners = ({ steps, custody }: Slice): string[] =>
  steps
    .filter((step) => isHandOff(step) && !isRecalled(step))
    .map((step) => (step.fromOrgId === custody.orgId ? step.toId : step.fromOrgId));
