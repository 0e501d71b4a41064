import { Scene } from './Scene';

/** Replaces the library's browser view, which hides covered screens with `display: none`. */
export function StackView({ state, descriptors }) {
  return state.routes.map(({ key }, index) => (
    <Scene key={key} isCovered={index !== state.index}>
      {descriptors[key].render()}
    </Scene>
  ));
}
