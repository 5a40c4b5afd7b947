import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/permissions';
import { createSystemValue, type FakeMemory } from './memory';

export interface FakePermissions extends Permissions {
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets how the user answers each later prompt. */
  setPromptAnswer(answer: 'granted' | 'denied'): void;
}

export function createFakePermissions(memory: FakeMemory): FakePermissions {
  const statuses = createSystemValue<
    Partial<Record<PermissionName, PermissionStatus>>
  >(memory, 'permissions', {});
  let promptAnswer: PermissionStatus = 'granted';

  function getStatus(name: PermissionName): PermissionStatus {
    return statuses.getValue()[name] ?? 'undetermined';
  }

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    statuses.setValue({ ...statuses.getValue(), [name]: status });
  }

  return {
    setStatus,
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    getStatus: async name => getStatus(name),
    async requestPermission(name) {
      if (getStatus(name) === 'undetermined') {
        setStatus(name, promptAnswer);
      }
      return getStatus(name);
    },
    openSettings: async () => {},
  };
}
