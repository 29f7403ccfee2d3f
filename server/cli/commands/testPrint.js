import { refuse } from '@cloud-pos/core/refusal';
import { Option } from 'commander';

const CAUSES = {
  unreachable: 'did not answer. Check its power, its cable and its address.',
  paper_out: 'is out of paper.',
  cover_open: 'has its cover open.',
  printer_fault: 'reports an error. Check for a paper jam.',
  interrupted: 'stopped part-way, so the receipt may be incomplete.',
};

function parseAddress(text) {
  const [, ip, bracketed, port = '9100'] =
    /^(?:([\w.-]+)|\[([\da-f:]+)\])(?::(\d{1,5}))?$/i.exec(text.trim()) ?? [];
  if (!(ip ?? bracketed) || Number(port) < 1 || Number(port) > 65_535) {
    refuse('address_invalid', `"${text}" is not a printer's address. Write it like 192.168.1.50:9100.`);
  }
  return { ip: ip ?? bracketed, port: Number(port) };
}

async function printSample(address, { lang, width }) {
  const printer = { ...address, widthDots: Number(width) };
  const { receiptDocument } = await import('@cloud-pos/printing/documents/index');
  const { createNodeRenderer, createNodeTransport } = await import('@cloud-pos/printing/node');
  const { paySample, SAMPLE_SHOP, sampleOrder } = await import('@cloud-pos/printing/samples');
  const order = paySample(sampleOrder(Date.now()), { amount: 10_000, currency: 'KWD', rate: '1' });
  const bytes = createNodeRenderer().encode(receiptDocument(SAMPLE_SHOP, lang, order), printer);

  const { outcome, cause } = await createNodeTransport().print({ printer, bytes });
  const where = `${printer.ip}:${printer.port}`;
  if (cause) refuse(cause, `The printer at ${where} ${CAUSES[cause]}`);
  if (outcome === 'confirmed') console.log(`The printer at ${where} printed a sample receipt.`);
  else
    console.log(`Sent a sample receipt to ${where}. This printer does not confirm jobs, so check the paper.`);
}

export function register(program) {
  program
    .command('test-print')
    .description('print a sample receipt on an ESC/POS network printer')
    .argument('<host:port>', "the printer's address; the port is 9100 if left out", parseAddress)
    .addOption(new Option('--lang <language>', "the receipt's language").choices(['en', 'ar']).default('en'))
    .addOption(
      new Option('--width <dots>', '384 for 58 mm paper, 576 or 512 for 80 mm')
        .choices(['384', '512', '576'])
        .default('576'),
    )
    .action(printSample);
}
