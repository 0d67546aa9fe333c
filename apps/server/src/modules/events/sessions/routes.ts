import { contract } from '@fieldday/core';
import { wholeList } from '../../../platform/db/paging';
import { spreadsheet } from '../../../platform/http/downloads';
import { ok, read, write } from '../../../platform/http/endpoint';
import { getClubFacts } from '../../clubs';
import { getEvent } from '../detail';
import { listAnswers } from './answers';
import { attendanceTable, getAttendance, takeRegister } from './attendance';
import { listSessions, publishedSessions } from './calendar';
import { getMailedReply, remindUnanswered, replyByMail, replyFor } from './replies';

const routes = contract.clubSessions;

export const sessionEndpoints = [
  read(routes.page, async (ctx, { params }) => ({
    ...(await getClubFacts(ctx, params.id)),
    sessions: await publishedSessions(ctx, params.id),
  })),
  read(routes.list, (ctx, { viewer, params, query }) =>
    listSessions(ctx, viewer.id, params.id, query).then(wholeList),
  ),
  read(routes.answers, (ctx, { viewer, params }) => listAnswers(ctx, viewer.id, params.id).then(wholeList)),
  write(routes.reply, async (tx, { viewer, params, body }) => {
    await replyFor(tx, viewer.id, params.id, params.memberId, body.going);
    return getEvent(tx, viewer.id, params.id);
  }),
  write(routes.remind, async (tx, { viewer, params }) => ({
    count: await remindUnanswered(tx, viewer.id, params.id),
  })),
  read(routes.mailed, (ctx, { params }) => getMailedReply(ctx, params.token)),
  write(routes.replyByMail, async (tx, { params, body }) => {
    await replyByMail(tx, params.token, body);
    return getMailedReply(tx, params.token);
  }),
  write(routes.takeRegister, (tx, { viewer, params, body }) =>
    takeRegister(tx, viewer.id, params.id, body).then(ok),
  ),
  read(routes.attendance, (ctx, { viewer, params, query }) =>
    getAttendance(ctx, viewer.id, params.id, query),
  ),
  read(routes.attendanceFile, async (ctx, { viewer, params, query }) =>
    spreadsheet('attendance.csv', await attendanceTable(ctx, viewer.id, params.id, query)),
  ),
];
