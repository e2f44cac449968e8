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

  return {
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
