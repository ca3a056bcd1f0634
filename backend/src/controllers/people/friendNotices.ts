import { links } from "@racefinder/shared/rules/links"
import type { Deps } from "../../core/deps"
import { notify } from "../../core/notify"
import type { Db } from "../../db/database"
import type { UserRow } from "../../db/schema/accounts"

// The keys name the two people and no time, so following again and again cannot be used to pester.

export const tellOfFollower = (deps: Deps, tx: Db, follower: UserRow, followeeId: string, approved: boolean): Promise<void> =>
  notify(deps, tx, { kind: "users", userIds: [followeeId] }, {
    category: "friend",
    key: `follow:${follower.id}`,
    actorId: follower.id,
    ...approved
      ? { title: `${follower.displayName} follows you`, body: "They will see the races that you share.", link: links.person(follower.id) }
      : { title: `${follower.displayName} asks to follow you`, body: "Approve or decline the request.", link: `${links.people}?circle=followers` },
  })

export const tellOfApproval = (deps: Deps, tx: Db, followee: UserRow, followerId: string): Promise<void> =>
  notify(deps, tx, { kind: "users", userIds: [followerId] }, {
    category: "friend",
    key: `followApproved:${followee.id}`,
    actorId: followee.id,
    title: `${followee.displayName} approved your request`,
    body: "You now see their posts and races.",
    link: links.person(followee.id),
  })
