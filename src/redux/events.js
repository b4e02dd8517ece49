// Actions that more than one slice answers.
import { createAction } from "@reduxjs/toolkit";

/** `{userId, email, preferences, saved, page, draft}` */
export const accountOpened = createAction("account/opened");

/** `{preferences, lapsed}`; `lapsed` is `{userId, email, draft}` after an expiry. */
export const accountClosed = createAction("account/closed");

/** `{conversationId, messages, hasOlder, savedLinks}` */
export const conversationOpened = createAction("conversation/opened");
export const olderMessagesRead = createAction("conversation/olderRead");

/** The conversation's id. */
export const conversationDeleted = createAction("conversation/deleted");

/** `{questionId, reply, savedLinks}` */
export const replyStored = createAction("conversation/replyStored");
