/** The controls that each key should press, which react-native-web leaves out. */
const PRESSED_BY: Record<string, string> = {
  ' ': '[role=radio], [role=checkbox], [role=tab]',
  Enter: '[role=link]:not([href])',
};

export function pressWithKeys(): void {
  addEventListener(
    'keydown',
    event => {
      const controls = PRESSED_BY[event.key];
      if (controls && event.target instanceof HTMLElement && event.target.matches(controls)) {
        event.preventDefault();
        event.target.click();
      }
    },
    {capture: true},
  );
}
