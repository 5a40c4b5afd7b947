export { isMainlyJapanese } from './language';
export { EXTRACTION_TIMEOUT_MS, MAX_SOURCE_LENGTH } from './limits';
export { parseProposal } from './proposal';
