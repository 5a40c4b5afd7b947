import type { ControlGroup } from './controlGroup';

function createShowAction(
  visibleContents: string[] | undefined,
): ControlGroup['actions'][string] {
  return ({ services }) =>
    services.qrScanner.state.setState({ visibleContents });
}

export const QR_CONTROLS: ControlGroup[] = [
  {
    title: 'QR camera faces',
    actions: {
      'Last saved code': createShowAction(undefined),
      'A link': createShowAction(['https://example.com/menu?table=12']),
      'A text': createShowAction(['会議室 4B / Meeting room 4B']),
      Nothing: createShowAction([]),
    },
  },
];
