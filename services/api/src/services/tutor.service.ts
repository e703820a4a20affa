import type { TutorReply, TutorRequest, User } from '@pista-b/core/api';
import type { Bundle } from '@pista-b/core/course';
import type { Change } from '@pista-b/core/records';

import { ApiError, notSetUp } from '../api-error';
import type { TutorModel } from '../gateways/gateways';
import type { Lookup, Snapshot } from '../repositories/record.repository';
import type { Clock } from '../time';
import { START } from './cursor';
import type { LedgerService } from './ledger.service';
import { tutorPrompt } from './tutor-prompt';

const noteIn = ({ stored }: Snapshot) => stored.find((change) => change.kind === 'tutorNote');

function checkCanPay({ premium, wheels }: User): void {
  if (!premium) throw new ApiError('premium_required', 'The tutor needs Premium.');
  if (wheels < 1) throw new ApiError('no_wheels', 'No wheels left. A quiz session earns one.');
}

export class TutorService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly bundle: Bundle,
    private readonly model: TutorModel | undefined,
    private readonly now: Clock,
  ) {}

  /** Storing the note is what spends the wheel, so a failure or a repeat costs nothing. */
  async explain(accountId: string, request: TutorRequest): Promise<TutorReply> {
    const lookup: Lookup = {
      keys: [{ kind: 'tutorNote', id: request.requestId }],
      after: START,
      limit: 0,
    };
    const before = await this.ledger.read(accountId, lookup);
    const written = noteIn(before) ?? (await this.writeNote(before.user, request));

    const { note, user } = await this.ledger.update(accountId, lookup, (snapshot) => {
      const paid = noteIn(snapshot);
      if (paid) return { note: paid, writes: [] };
      // Another request may have spent the wheel while the model was writing.
      checkCanPay(snapshot.user);
      return { note: written, writes: [written] };
    });
    return { body: note.data.body, note, user };
  }

  private async writeNote(user: User, request: TutorRequest): Promise<Change<'tutorNote'>> {
    const { requestId: id, conceptId, wrongAnswers } = request;
    checkCanPay(user);
    const concept = this.bundle.concepts.find((each) => each.id === conceptId);
    if (!concept) throw new ApiError('not_found', "This server's course has no such concept.");
    if (!this.model) throw notSetUp("The tutor's model");

    const body = await this.model.complete(tutorPrompt(this.bundle, concept, wrongAnswers));
    const createdAt = new Date(this.now()).toISOString();
    return { kind: 'tutorNote', id, updatedAt: createdAt, data: { conceptId, body, createdAt } };
  }
}
