/**
 * A partner call that gave no usable reply. `reason` is a fixed word or a
 * status, never the partner's own text, which can quote the key or the search.
 */
export class PartnerError extends Error {
  constructor(reason, { pauseMs = 0, requestAtFault = false } = {}) {
    super(reason);
    this.name = "PartnerError";
    this.reason = reason;
    this.pauseMs = pauseMs;
    this.requestAtFault = requestAtFault;
  }
}
