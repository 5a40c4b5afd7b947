import { useState, type ReactElement } from 'react';
import { DeskDisplay } from '../../components/desk/DeskDisplay';
import { MainMenu } from '../../components/menu/MainMenu';
import { useIsLandscape } from '../../hooks/useIsLandscape';

/** The menu in portrait. In landscape the Desk display, until the user asks for the menu. */
export function HomeScreen(): ReactElement {
  return useIsLandscape() ? <LandscapeHome /> : <MainMenu />;
}

function LandscapeHome(): ReactElement {
  const [isMenuRequested, setIsMenuRequested] = useState(false);
  return isMenuRequested ? (
    <MainMenu />
  ) : (
    <DeskDisplay onOpenMenu={() => setIsMenuRequested(true)} />
  );
}
