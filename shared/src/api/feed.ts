import { acknowledgement, id, pageOf, pageQuery } from "../schemas/common"
import { comment, commentInput, post, postInput, report, reportInput } from "../schemas/feed"
import { endpoint } from "./endpoint"

const member = { access: "member" } as const
const postList = { ...member, method: "get", query: pageQuery, reply: pageOf(post) } as const
const commentList = { ...member, method: "get", query: pageQuery, reply: pageOf(comment) } as const
const newComment = { ...member, method: "post", body: commentInput, reply: comment, status: 201 } as const

export const feedApi = {
  feed: endpoint({ ...postList, path: "/feed", summary: "List posts from people you follow and from your races, newest first" }),
  postsByUser: endpoint({ ...postList, path: "/users/:id/posts", summary: "List someone's posts" }),
  postsOnEvent: endpoint({ ...postList, path: "/events/:id/posts", summary: "List the posts on a race's page" }),
  createPost: endpoint({ ...member, method: "post", path: "/posts", summary: "Post", body: postInput, reply: post, status: 201 }),
  readPost: endpoint({ ...member, method: "get", path: "/posts/:id", summary: "Read a post", reply: post }),
  deletePost: endpoint({ ...member, method: "delete", path: "/posts/:id", summary: "Delete your post", reply: acknowledgement }),
  hidePost: endpoint({ ...member, method: "post", path: "/posts/:id/hide", summary: "Hide a post, as a director or an operator", reply: acknowledgement }),
  commentsOnPost: endpoint({ ...commentList, path: "/posts/:id/comments", summary: "List a post's comments, newest first" }),
  commentsOnEvent: endpoint({ ...commentList, path: "/events/:id/comments", summary: "List a race's comments, newest first" }),
  commentOnPost: endpoint({ ...newComment, path: "/posts/:id/comments", summary: "Comment on a post" }),
  commentOnEvent: endpoint({ ...newComment, path: "/events/:id/comments", summary: "Comment on a race" }),
  deleteComment: endpoint({ ...member, method: "delete", path: "/comments/:id", summary: "Delete your comment", reply: acknowledgement }),
  hideComment: endpoint({ ...member, method: "post", path: "/comments/:id/hide", summary: "Hide a comment, as a director or an operator", reply: acknowledgement }),
  report: endpoint({ ...member, method: "post", path: "/reports", summary: "Report a post or a comment", body: reportInput, reply: acknowledgement, status: 201 }),
  reports: endpoint({
    ...member, method: "get", path: "/reports", summary: "List a race's open reports, or as an operator all of them", query: pageQuery.extend({ eventId: id.optional() }), reply: pageOf(report),
  }),
  dismissReport: endpoint({ ...member, method: "post", path: "/reports/:id/dismiss", summary: "Close a report and keep the content", reply: acknowledgement }),
}
