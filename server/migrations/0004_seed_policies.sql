-- {{supportEmail}} is replaced with SUPPORT_EMAIL when a policy is served.
INSERT INTO policies (id, version, title, published_at, body) VALUES
('terms', '1.0', 'Terms of Service', '2027-01-10T00:00:00Z', $markdown$Awning lets you make public profiles for yourself or your business and manage them from your phone. By signing in, you agree to these terms and to the Content Policy.

## Your account

You sign in with a code that we send to your email address. Anyone who can read that inbox can sign in, so keep it secure. You can see where you are signed in, and log out a device, under Account › Devices.

You are responsible for what is published from your account. If you make a profile for a business, you must be allowed to act for it.

## Your profiles

A profile stays a private draft until you publish it. After that, anyone can see it at its web address, and search engines may list it.

Handles are first come, first served, and some are reserved. When a profile is deleted, someone else can take its handle.

## Your content

What you write and upload stays yours. You allow us to store it, resize your images and show it on your public pages, for as long as you keep it on Awning.

## Products, prices and links

Awning shows what you offer, but takes no orders or payments. Any sale is between you and your customer. We don't control the sites that a profile links to.

## If the rules are broken

We may suspend a profile that breaks these terms or the Content Policy. It goes offline and can't be published until we restore it. If you think that we got it wrong, write to <{{supportEmail}}>.

## Leaving

You can delete your account at any time under Account › Delete account. The Privacy Policy explains what happens next.

## The service

We work to keep Awning available, but can't promise that it will never be interrupted. Visitor figures are estimates. Keep your own copy of anything that you can't afford to lose. Nothing in these terms limits the rights that the law gives you.

## Changes and questions

When these terms change, the new version appears here with its date. Questions are welcome at <{{supportEmail}}>.
$markdown$),
('privacy', '1.0', 'Privacy Policy', '2027-01-10T00:00:00Z', $markdown$This policy explains what Awning stores about people who have an account and people who visit a public page. We show no adverts and don't sell your data.

## If you have an account

- **Your email address**, to sign you in and to confirm a request to delete your account. If its domain belongs to a registered organisation, we also show you that organisation and your role in it.
- **Your devices:** the device's name, the app and when it was last active. Signing in also registers your account on that device, so our other apps there can sign you in with one tap.
- **Your profiles:** the handle, type, category, name, tagline, logo, bio, links, products and services, pages and appearance. We keep the last 20 versions of each bio, with the name of the device that saved them.
- **Your business location**, if you add one. The app asks for your position only when you tap “Set from current location”.
- **Your leaderboard choices**, which are all off until you turn them on.
- **Feature requests** that you send, together with the account that sent them.

Sign-in codes and tokens are stored only as hashes. To limit abuse, we count requests for a code against a hash of the email address and a hash of the IP address, for about a day at most.

The app keeps a copy of your lists and figures on your phone, so that you can read them offline. Logging out removes it.

## What is public

Anyone can see a published profile, with its live links, visible products and services, and pages. Your address appears only if you turn it on. Your sign-in email, your coordinates and your visitor figures are never on a public page.

## If you visit a public page

Public pages use no cookies and no scripts. When you open a page or follow one of its links, we record the time, the profile or link, your kind of device, and your approximate country and city. The profile's owner sees only totals.

We don't store your IP address or your browser's details. To count unique visitors, we keep a hash of the two mixed with a random value that changes every day. That value is deleted after its day, so your visits on different days can't be linked.

Country and city are looked up on our own server, in a database from [DB-IP](https://db-ip.com). Your IP address is not sent to them.

## Who else handles data

Our hosting provider runs our servers, and our email provider delivers our emails. If crash reporting is turned on in your version of the app, a crash sends Sentry a technical report, such as the error, the phone's model and the app's version. Reports contain no email address, sign-in code or token, and none of the content that you send to us.

## How long we keep it

- A sign-in code works for 10 minutes and is then removed.
- A device is logged out after 180 days without use.
- A profile's content and visitor figures are kept until you delete the profile or your account. The title and address of a deleted link are kept with the profile, so that its past clicks still make sense.

## Deleting your account

In the app, go to Account › Delete account. Your profiles go offline and every device is logged out at once. After 21 days we permanently delete your account and everything in it. Until then, you can sign in and choose “Keep my account”.

**Without the app:** write to <{{supportEmail}}> from your account's email address and ask us to delete it. The same 21 days apply.

Copies in our backups disappear as those backups expire.

## Your rights

You can change your profiles and choices in the app at any time. To get a copy of your data, to correct it or to object to how we use it, write to <{{supportEmail}}>. You can also complain to your data protection authority.
$markdown$),
('content', '1.0', 'Content Policy', '2027-01-10T00:00:00Z', $markdown$People should be able to trust a page on Awning. These rules cover everything on a profile: its handle, text, images, products and services, and the sites that it links to.

## Be who you say you are

Don't pose as another person or business, or claim a connection that you don't have. Don't take handles in order to sell them or to keep them from others.

## Be honest

Describe and price what you offer truthfully. No scams, phishing, malware, spam or links that disguise where they lead.

## Keep it lawful

Don't offer or promote illegal goods or services. Use only words, logos and pictures that you have the right to use.

## Don't harm others

- No threats, harassment or hatred towards a person or group.
- No promotion of violence, terrorism or self-harm.
- No sexually explicit material, and nothing that exploits or endangers children.
- No one else's private information without their permission.

## Reporting a page

Choose “Report this page” at the foot of any profile, or write to <{{supportEmail}}> with the page's address and what is wrong.

## What happens next

We may suspend a profile that breaks these rules. It goes offline and can't be published until we restore it. Its owner can still edit it, and can ask for a review at <{{supportEmail}}>.
$markdown$);
