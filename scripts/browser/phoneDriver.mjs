/** Acts on the app as a maker does. `root` is the phone's page or its frame. */
export function createPhoneDriver(root) {
  const findControl = (role, name) =>
    root.getByRole(role, {name}).filter({visible: true}).first();
  const press = (name, role = 'button') => findControl(role, name).click();
  const findInput = label =>
    root.getByLabel(label, {exact: true}).filter({visible: true});
  const findText = text => root.getByText(text).filter({visible: true}).first();

  async function fill(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await findInput(label).fill(value);
    }
  }

  async function chooseFromMenu(buttonName, itemName) {
    await press(buttonName);
    await press(itemName, 'menuitem');
    await findControl('menuitem', itemName).waitFor({state: 'hidden'});
  }

  async function swipeLeft(text) {
    const {x, y} = await findText(text).boundingBox();
    const {mouse} = findText(text).page();
    await mouse.move(x + 150, y);
    await mouse.down();
    await mouse.move(x + 30, y, {steps: 10});
    await mouse.up();
  }

  return {
    swipeLeft,
    press,
    fill,
    findInput,
    findText,
    chooseFromMenu,
    openTab: name => press(name, 'tab'),
    /** A row's name starts with its title; its swipe action's name starts with "Delete". */
    pressRow: title => press(new RegExp(`^(Pour photo |Test photo )?${title}`)),
    waitForText: text => findText(text).waitFor(),
  };
}
