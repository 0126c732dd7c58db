import { Argument, Command } from 'commander';
import { organisationRole } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';
import { limits } from '../limits.ts';
import type { Organisation } from '../modules/organisations/schemas.ts';
import { policyIds } from '../modules/policies/schemas.ts';
import { deleteAccount, listFeatureRequests } from './account-actions.ts';
import { parseDomain, parseEmail, parseHandle, parseText } from './argument-parsers.ts';
import {
  addOrganisation,
  listOrganisations,
  removeOrganisation,
  setMemberRole,
} from './organisation-actions.ts';
import { getPolicySource, publishPolicy } from './policy-actions.ts';
import { restoreProfile, suspendProfile } from './profile-actions.ts';

/** Resolves to the text to print. */
export type AdminAction = (dependencies: Dependencies) => Promise<string>;

type ActionRunner = (action: AdminAction) => Promise<void>;

function addOrganisationCommands(program: Command, runAction: ActionRunner): void {
  const group = program.command('organisation').description('manage organisations and roles');
  group
    .command('add')
    .description('register an organisation; accounts with its email domain become members')
    .argument('<domain>', 'email domain, such as bakery.example', parseDomain)
    .argument('<name>', 'name shown to members', parseText)
    .action((domain: string, name: string) =>
      runAction((dependencies) => addOrganisation(dependencies, { domain, name })),
    );
  group
    .command('list')
    .description('list organisations with their member counts')
    .action(() => runAction(listOrganisations));
  group
    .command('remove')
    .description("remove an organisation and reset its members' roles")
    .argument('<domain>', 'email domain', parseDomain)
    .action((domain: string) =>
      runAction((dependencies) => removeOrganisation(dependencies, domain)),
    );
  group
    .command('set-role')
    .description("set a member's role")
    .argument('<email>', "the member's email address", parseEmail)
    .addArgument(new Argument('<role>', 'new role').choices(organisationRole.enumValues))
    .action((email: string, role: Organisation['role']) =>
      runAction((dependencies) => setMemberRole(dependencies, email, role)),
    );
}

function addPolicyCommands(program: Command, runAction: ActionRunner): void {
  const group = program.command('policy').description('show and publish policies');
  const idArgument = new Argument('<id>', 'policy').choices(policyIds);
  group
    .command('show')
    .description('print the Markdown source of the latest version')
    .addArgument(idArgument)
    .action((id: string) => runAction((dependencies) => getPolicySource(dependencies, id)));
  group
    .command('publish')
    .description('publish a new version')
    .addArgument(idArgument)
    .argument('<version>', 'version label, such as 1.1', parseText)
    .argument('<file>', 'Markdown without the title; {{supportEmail}} becomes SUPPORT_EMAIL')
    .option('--title <title>', 'replace the current title', parseText)
    .action((id: string, version: string, filePath: string, { title }: { title?: string }) =>
      runAction((dependencies) => publishPolicy(dependencies, { id, version, filePath, title })),
    );
}

function addProfileCommands(program: Command, runAction: ActionRunner): void {
  const group = program.command('profile').description('suspend and restore profiles');
  const handleArgument = new Argument('<handle>', 'handle or public URL').argParser(parseHandle);
  group
    .command('suspend')
    .description('unpublish a profile and block Publish')
    .addArgument(handleArgument)
    .action((handle: string) => runAction((dependencies) => suspendProfile(dependencies, handle)));
  group
    .command('restore')
    .description('let the owner publish a suspended profile again')
    .addArgument(handleArgument)
    .action((handle: string) => runAction((dependencies) => restoreProfile(dependencies, handle)));
}

function addAccountCommands(program: Command, runAction: ActionRunner): void {
  program
    .command('account')
    .description('delete accounts on request')
    .command('delete')
    .description(`unpublish and log out now, purge after ${limits.accountPurgeDays} days`)
    .argument('<email>', "the account's email address", parseEmail)
    .action((email: string) => runAction((dependencies) => deleteAccount(dependencies, email)));
  program
    .command('feature-request')
    .description('read feature requests')
    .command('list')
    .description('list feature requests, newest first')
    .action(() => runAction(listFeatureRequests));
}

/** `runAction` supplies the dependencies per command, so that `--help` needs no configuration. */
export function createAdminProgram(runAction: ActionRunner): Command {
  const program = new Command('admin').description('Operator commands for the Awning server');
  addOrganisationCommands(program, runAction);
  addPolicyCommands(program, runAction);
  addProfileCommands(program, runAction);
  addAccountCommands(program, runAction);
  return program;
}
