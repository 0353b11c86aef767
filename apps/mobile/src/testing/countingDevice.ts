import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";

/** A device that counts the records which its store hands out. */
export async function openCountingDevice() {
  const device = await openTestDevice();
  const store = await device.recordStores.open("local");
  let records = 0;
  for (const call of ["get", "range"]) {
    const read = store[call];
    store[call] = async (query) => {
      const found = await read(query);
      records += found.length;
      return found;
    };
  }
  const add = (writes) => device.edit((editor) => editor.change(writes));

  return {
    ...device,
    add,
    async addGuest(name) {
      const guest = sample.guest(device, { name });
      await add([guest]);
      return guest;
    },
    async count(read) {
      records = 0;
      const result = await read();
      return { result, records };
    },
  };
}
